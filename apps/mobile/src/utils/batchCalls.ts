/** Defers calls to `callback` and runs a burst of them in one task, which React renders once. */
export function batchCalls<Value>(callback: (value: Value) => void): (value: Value) => void {
  const pendingValues: Value[] = [];
  return (value) => {
    if (pendingValues.length === 0) setTimeout(() => pendingValues.splice(0).forEach(callback));
    pendingValues.push(value);
  };
}
