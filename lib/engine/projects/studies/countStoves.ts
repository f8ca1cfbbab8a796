/** The blast above which a furnace has a fourth stove. Evidence level: practice. */
const FOUR_STOVE_BLAST_NM3_MIN = 6000;

export function countStoves(blastNm3min: number): number {
  return blastNm3min > FOUR_STOVE_BLAST_NM3_MIN ? 4 : 3;
}
