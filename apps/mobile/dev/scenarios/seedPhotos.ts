import { millisecondsInDay } from 'date-fns/constants';

import { photoEntries } from '../../src/database/schema/photos';
import { toLocalDate } from '../../src/domain/dates/localDate';
import { PHOTO_DIRECTORY, type PhotoEntry, type PhotoView } from '../../src/domain/photos/photo';
import type { FakeContext } from '../fakes/createFakeContext';
import { getSamplePhoto, type SamplePhoto } from '../samplePhotos/getSamplePhoto';

type SeedContext = Pick<FakeContext, 'clock' | 'database' | 'disk' | 'randomSource'>;

export interface PhotoSeed {
  /** Defaults to `front`. */
  photoView?: PhotoView;
  /** Defaults to 0. Ignored when `takenAt` is given. */
  daysAgo?: number;
  takenAt?: Date;
  note?: string;
  lesionId?: string;
  /** Of the sample illustration. Defaults to the newest. */
  variantIndex?: number;
}

const ROWS_PER_INSERT = 500;

/** Inserts saved photos with their files, without going through the image processor. */
export function seedPhotos(context: SeedContext, seeds: readonly PhotoSeed[]): PhotoEntry[] {
  const currentTimeMs = context.clock.getCurrentTime().getTime();
  const samples = new Map<string, SamplePhoto>();

  const photos = seeds.map((seed): PhotoEntry => {
    const { photoView = 'front', daysAgo = 0, note = '', variantIndex } = seed;
    const takenAt = seed.takenAt ?? new Date(currentTimeMs - daysAgo * millisecondsInDay);
    const sampleKey = `${photoView}-${variantIndex}`;
    const sample = samples.get(sampleKey) ?? getSamplePhoto(photoView, variantIndex);
    samples.set(sampleKey, sample);

    const id = context.randomSource.generateUuid();
    const localUri = `${PHOTO_DIRECTORY}/${id}.jpg`;
    const thumbnailUri = `${PHOTO_DIRECTORY}/${id}-thumbnail.jpg`;
    context.disk.writeFile(`documents/${localUri}`, sample.bytes);
    context.disk.writeFile(`documents/${thumbnailUri}`, sample.thumbnailBytes);
    return {
      id,
      takenAt,
      localDate: toLocalDate(takenAt),
      photoView,
      lesionId: seed.lesionId ?? null,
      localUri,
      thumbnailUri,
      width: sample.width,
      height: sample.height,
      note,
      createdAt: takenAt,
      updatedAt: takenAt,
    };
  });

  context.database.write((transaction) => {
    for (let start = 0; start < photos.length; start += ROWS_PER_INSERT) {
      transaction
        .insert(photoEntries)
        .values(photos.slice(start, start + ROWS_PER_INSERT))
        .run();
    }
  });
  return photos;
}

export function seedPhoto(context: SeedContext, seed: PhotoSeed = {}): PhotoEntry {
  const [photo] = seedPhotos(context, [seed]);
  if (!photo) throw new Error('seedPhotos returned no photo');
  return photo;
}

/**
 * Seeds `photoCount` photos, oldest first and ending today: one of each of `photoViews` every
 * `intervalDays`. 2,600 photos with the defaults are ten years of weekly five-view sets.
 */
export function seedPhotoHistory(
  context: SeedContext,
  photoCount: number,
  photoViews: readonly PhotoView[] = ['front', 'upper', 'lower', 'left', 'right'],
  intervalDays = 7,
): PhotoEntry[] {
  const minuteInDays = 1 / (24 * 60);
  const seeds = Array.from({ length: photoCount }, (_, index): PhotoSeed => {
    const setIndex = Math.floor(index / photoViews.length);
    const viewIndex = index % photoViews.length;
    return {
      photoView: photoViews[viewIndex],
      daysAgo: setIndex * intervalDays + viewIndex * minuteInDays,
      variantIndex: -1 - (setIndex % 5),
    };
  });
  return seedPhotos(context, seeds.reverse());
}
