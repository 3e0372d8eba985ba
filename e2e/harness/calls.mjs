/** Returns the demo history's recorded, transferred call, which has a line at 42 seconds. */
export async function findRecordedCall(user) {
  const { results } = await user.api.get('/calls?search=Elena+Marsh&status=transferred');
  return results[0];
}
