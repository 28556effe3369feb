import { Button, type ButtonProps } from '@/components';

/** A text button opposite a card's label, whose 44-point target adds nothing to the line's height. */
export function CardAction(props: Pick<ButtonProps, 'label' | 'onPress' | 'testID' | 'accessibilityLabel'>) {
  return <Button size="small" variant="plain" className="-mx-3 -my-3.5 px-3" {...props} />;
}
