import { AppText, type TextAppearance } from './AppText';

interface Props extends TextAppearance {
  level?: 1 | 2;
  children: string;
}

export function Heading({ level = 2, size = 'lg', ...textProps }: Props) {
  return <AppText role="heading" aria-level={level} size={size} isBold {...textProps} />;
}
