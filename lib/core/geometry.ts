export function calculateCircleArea(diameter: number): number {
  return (Math.PI * diameter ** 2) / 4;
}

export function calculateFrustumVolume(bottomDiameter: number, topDiameter: number, height: number): number {
  return (Math.PI * height * (bottomDiameter ** 2 + bottomDiameter * topDiameter + topDiameter ** 2)) / 12;
}

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}
