export const TIMER_CHOICES = [
  { value: 60, label: '60 s' },
  { value: 120, label: '120 s' },
] as const;
