/** Like Promise.all, but it throws the first failure only when the rest have ended too. */
export async function allToTheEnd(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
