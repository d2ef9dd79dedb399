export const INPUT_MODES = [
  { value: 'level', label: 'Level' },
  { value: 'grade', label: 'Grade %' },
  { value: 'ratio', label: '1 in X' },
] as const;
