const FREE_PHOTO_LIMIT = 1;
const PRO_PHOTO_LIMIT = 10;

export function getPhotoLimit(isPro: boolean): number {
  return isPro ? PRO_PHOTO_LIMIT : FREE_PHOTO_LIMIT;
}
