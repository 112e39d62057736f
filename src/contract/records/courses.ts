import type * as golf from '@/golf/types';

/** Unrated tees have no rating or slope. Tees with no pars or stroke indexes of their own have the course's. */
export interface Tee extends Partial<Omit<golf.Card, 'holes' | 'unrated'>> {
  id: string;
  courseId: string;
  name: string;
  /** Where that is not the course's author. */
  addedBy?: string;
}

export interface Course extends Pick<golf.Card, 'holes' | 'par' | 'strokeIndex'> {
  id: string;
  name: string;
  town: string;
  lat: number | null;
  lon: number | null;
  tees: Tee[];
  createdBy: string;
  /** What is deleted is no longer offered, but stays playable: a group may play it, or have chosen it offline. */
  deleted?: true;
  deletedTees?: Tee[];
}
