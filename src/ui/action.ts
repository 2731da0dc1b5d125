/** A labeled command that a banner, an empty state or a toast offers. */
export type Action = { label: string; onPress: () => void };
