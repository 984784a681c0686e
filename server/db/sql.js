/** The template tag that every query is written with. */

const statements = new Map();

/** A prepared statement whose `${values}` travel as parameters, never as SQL. */
export function sql(strings, ...values) {
  if (!statements.has(strings)) {
    const text = strings.reduce((head, tail, index) => `${head}$${index}${tail}`);
    statements.set(strings, { name: `statement_${statements.size}`, text });
  }
  return { ...statements.get(strings), values };
}
