interface Particle {
  x: number;
  y: number;
  z?: number;
  /** The radius in metres. */
  size: number;
  /** The ratio of height to width. */
  stretch?: number;
}

/** Constant pseudo-random numbers in [0, 1) that make one particle differ from the others. */
export type ParticleSeeds = readonly [number, number, number];

export interface ParticleMotion {
  count: number;
  lifetimeS: number;
  /** `age` runs from 0 to 1 over `lifetimeS`, and then repeats. */
  getParticle: (age: number, seeds: ParticleSeeds, timeS: number) => Particle;
}
