/** Returns the steps of SQLite's plan for each query that `read` makes. */
export async function listQueryPlanSteps(database, read) {
  const steps = [];
  await read({
    async getAllAsync(sql, parameters) {
      steps.push(...(await database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
      return [];
    },
  });
  return steps.map(({ detail }) => detail);
}
