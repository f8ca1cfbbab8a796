export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}
