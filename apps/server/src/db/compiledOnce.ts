import type { Compilable, CompiledQuery } from "kysely";
import type { Db } from "./tables";

type Values = Record<string, unknown>;

/** Stands for one value, or one item of a list, while a query is built. */
class Slot {
  constructor(
    private readonly name: string,
    private readonly index?: number,
  ) {}

  valueIn(values: Values): unknown {
    const value = values[this.name];
    return this.index === undefined ? value : (value as unknown[])[this.index];
  }
}

const slotsFor = (values: Values): Values =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      Array.isArray(value)
        ? value.map((_, index) => new Slot(name, index))
        : new Slot(name),
    ]),
  );

/** The names, and the length of each list: all that the SQL depends on. */
function shapeOf(values: Values): string {
  let shape = "";
  for (const name in values) {
    const value = values[name];
    shape += Array.isArray(value) ? `${name}[${value.length}]` : `${name},`;
  }
  return shape;
}

/**
 * For the queries behind every join and request, where building the SQL cost more than running it.
 * `build` gets stand-ins, so it must hand its values to the query and never look at them.
 */
export function compiledOnce<Args extends object, Row>(
  build: (db: Db, args: Args) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
  const byDialect = new WeakMap<object, Map<string, CompiledQuery<Row>>>();

  return async (db, args) => {
    const values = args as Values;
    // The two databases write a parameter differently, and this class tells them apart.
    const dialect = db.introspection.constructor;
    let byShape = byDialect.get(dialect);
    if (!byShape)
      byDialect.set(dialect, (byShape = new Map<string, CompiledQuery<Row>>()));
    const shape = shapeOf(values);
    let query = byShape.get(shape);
    if (!query)
      byShape.set(
        shape,
        (query = build(db, slotsFor(values) as Args).compile()),
      );

    const parameters = query.parameters.map((one) =>
      one instanceof Slot ? one.valueIn(values) : one,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
