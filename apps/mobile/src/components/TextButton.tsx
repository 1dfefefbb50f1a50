import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
}

/** A minor action drawn as accent text, with a full-size touch target. */
export function TextButton({ label, ...touchableProps }: TextButtonProps) {
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <AppText variant="label" color="accent" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}
