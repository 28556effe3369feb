import { z } from 'zod';
import {
  amountSchema,
  currencySchema,
  derivedAmountSchema,
  positiveAmountSchema,
  signedAmountSchema,
} from '../amounts';
import { ladderTemplateSchema } from '../ladder';
import {
  MAX_THESIS_LENGTH,
  assetClassSchema,
  directionSchema,
  normalizeTicker,
  settingsSchema,
  themeSchema,
  tickerSchema,
} from '../plan';
import {
  MAX_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_RECORDS_PER_TRADE,
  MAX_REVIEW_LENGTH,
  executionKindSchema,
  idSchema,
  tradeStateSchema,
} from '../trade';
import {
  type Reader,
  amountBy,
  anyCase,
  bySchema,
  listOf,
  objectOf,
  optional,
  remembered,
  textOfAtMost,
  time,
} from './field-readers';

// Quote services write pence as GBp, which in capitals would be a hundred times as much.
const currencyCode = z
  .string()
  .trim()
  .overwrite((code) => (code === 'GBp' ? 'GBX' : code.toUpperCase()))
  .pipe(currencySchema);

const fileSettingsSchema = settingsSchema
  .partial({ accountSizeSetAt: true, fractionalShares: true, stockFee: true, cryptoFee: true })
  .extend({ currency: currencyCode, theme: anyCase(themeSchema).optional() });
export type BackupSettings = z.infer<typeof fileSettingsSchema>;

export const readHead = objectOf({
  settings: bySchema(fileSettingsSchema),
  templates: optional(bySchema(ladderTemplateSchema.array())),
});

export const id = bySchema(
  z.preprocess((value) => (Number.isSafeInteger(value) ? String(value) : value), idSchema),
  /^.{1,64}$/,
);
const choice = <Schema extends z.ZodEnum>(schema: Schema) => remembered(bySchema(anyCase(schema)));
const list = <Item>(read: Reader<Item>) => optional(listOf(read, MAX_RECORDS_PER_TRADE));
const currency = optional(remembered(bySchema(currencyCode)));
const positive = amountBy(positiveAmountSchema);
const unsigned = amountBy(amountSchema);
const signed = amountBy(signedAmountSchema);
const derived = optional(amountBy(derivedAmountSchema));
const yesOrNo = optional(remembered(bySchema(z.boolean())));
const label = textOfAtMost(MAX_LABEL_LENGTH);

const readExecution = objectOf({
  id,
  kind: choice(executionKindSchema),
  price: unsigned,
  quantity: unsigned,
  fee: optional(signed),
  rate: optional(positive),
  targetId: optional(id),
  at: time,
});
export type FileExecution = ReturnType<typeof readExecution>;

export const readTradeFields = objectOf({
  id,
  ticker: remembered(bySchema(z.string().transform(normalizeTicker).pipe(tickerSchema))),
  assetClass: choice(assetClassSchema),
  coinId: optional(textOfAtMost(100)),
  direction: choice(directionSchema),
  state: choice(tradeStateSchema),
  currency,
  priceCurrency: currency,
  rate: optional(positive),
  accountSize: derived,
  entry: optional(positive),
  stop: optional(positive),
  initialStop: optional(positive),
  riskPct: optional(positive),
  riskAmount: derived,
  quantity: optional(positive),
  sizedBy: optional(choice(z.enum(['risk', 'quantity']))),
  fractionalShares: yesOrNo,
  thesis: optional(textOfAtMost(MAX_THESIS_LENGTH)),
  closeNote: optional(textOfAtMost(MAX_NOTE_LENGTH)),
  setup: optional(label),
  tags: list(label),
  review: optional(textOfAtMost(MAX_REVIEW_LENGTH)),
  cancelReason: optional(textOfAtMost(MAX_NOTE_LENGTH)),
  clonedFromId: optional(textOfAtMost(200)),
  createdAt: time,
  updatedAt: time,
  cancelledAt: optional(time),
  deleted: yesOrNo,
  targets: list(objectOf({ id, price: positive, weightPct: positive, hitAt: optional(time) })),
  executions: list(readExecution),
  income: list(objectOf({ id, amount: signed, at: time, label: optional(label) })),
  splits: list(objectOf({ id, newUnits: positive, oldUnits: positive, at: time })),
});
export type FileTrade = ReturnType<typeof readTradeFields>;
