import { EARTH_RADIUS_MILES } from '@tickover/contracts/postcodes';
import { sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** Degrees, as numbers or as placeholders of a prepared query. */
interface SqlCoordinates {
  lat: number | SQLWrapper;
  lng: number | SQLWrapper;
}

const cube = customType<{ data: string }>({ dataType: () => 'cube' });

/** Straight lines between points on the unit sphere sort exactly as great-circle distances do. */
function toUnitVector({ lat, lng }: SqlCoordinates): SQL {
  const x = sql`cosd(${lat}) * cosd(${lng})`;
  const y = sql`cosd(${lat}) * sind(${lng})`;
  return sql`cube(array[${x}, ${y}, sind(${lat})])`;
}

/** A column generated from the table's non-null `lat` and `lng`. Give it a GiST index. */
export function createPositionColumn() {
  return cube()
    .notNull()
    .generatedAlwaysAs(toUnitVector({ lat: sql`lat`, lng: sql`lng` }));
}

/** Sorts nearest first. The GiST index serves it only when it is the query's one sort key. */
export function buildDistanceOrder(column: Column, origin: SqlCoordinates): SQL<number> {
  return sql`${column} <-> ${toUnitVector(origin)}`;
}

export function buildRadiusCondition(
  column: Column,
  origin: SqlCoordinates,
  radiusMiles: number | SQLWrapper,
): SQL {
  const chordLength = sql`2 * sin(${radiusMiles}::float8 / ${2 * EARTH_RADIUS_MILES})`;
  // The index answers the first condition, a bounding box; the second removes its corners.
  return sql`(${column} <@ cube_enlarge(${toUnitVector(origin)}, ${chordLength}, 3)
    and ${buildDistanceOrder(column, origin)} <= ${chordLength})`;
}
