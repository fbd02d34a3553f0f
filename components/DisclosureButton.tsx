import { Button } from './Button';

interface Props {
  label: string;
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}

export function DisclosureButton({ label, isExpanded, onChange }: Props) {
  return (
    <Button
      variant="text"
      icon={isExpanded ? 'chevron-up' : 'chevron-down'}
      label={label}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
    />
  );
}
