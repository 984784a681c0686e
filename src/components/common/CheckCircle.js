import IconButton from './IconButton';

export default function CheckCircle({ label, checked, onChange, ...props }) {
  return (
    <IconButton
      role="checkbox"
      aria-checked={checked}
      label={label}
      icon={checked ? 'checkmark-circle' : 'ellipse-outline'}
      iconSize={30}
      tone={checked ? 'green' : 'outline'}
      onPress={() => onChange(!checked)}
      {...props}
    />
  );
}
