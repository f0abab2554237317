// React Native and the worklet runtime provide this global, but their types omit it.
interface Performance {
  now(): number;
}

declare var performance: Performance;
