import { OperatorError } from '../operator-error';

export class PriceFileError extends OperatorError {}
