/** A fault for a fake service, such as the fake storage's `beforeRead` or `beforeWrite`. */
export async function rejectAccess() {
  throw new Error('injected storage fault');
}
