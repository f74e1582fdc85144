export function formatPlace({
  label,
  town,
}: {
  label: string;
  town?: string | null;
}): string {
  return town && town !== label ? `${label}, ${town}` : label;
}
