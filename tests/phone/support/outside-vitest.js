/** The one part of Vitest that the shared set-up calls; the real one refuses to run outside its own tests. */
exports.vi = {
  async waitUntil(isDone) {
    while (!(await isDone())) await new Promise((resolve) => setTimeout(resolve, 50));
  },
};
