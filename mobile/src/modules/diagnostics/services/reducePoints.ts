/** Returns at most `maxCount` points: the lowest and highest of each equal interval, so that no peak is lost. */
export function reducePoints<Point extends { value: number }>(points: Point[], maxCount: number): Point[] {
  if (points.length <= maxCount) return points;

  const bucketSize = Math.ceil(points.length / Math.floor(maxCount / 2));
  const reducedPoints: Point[] = [];
  for (let startIndex = 0; startIndex < points.length; startIndex += bucketSize) {
    const bucket = points.slice(startIndex, startIndex + bucketSize);
    const sortedBucket = [...bucket].sort((first, second) => first.value - second.value);
    reducedPoints.push(
      ...bucket.filter((point) => point === sortedBucket[0] || point === sortedBucket.at(-1)),
    );
  }
  return reducedPoints;
}
