/** A photo whose `location` is an Error rejects with it. */
export function createFakeCameraRoll(photos) {
  const roll = {
    photos,
    readPhotoIds: [],
    listPhotos: async ({ from, to }) => roll.photos.filter(({ takenAt }) => takenAt >= from && takenAt < to),
    async readLocation(photoId) {
      roll.readPhotoIds.push(photoId);
      const { location } = roll.photos.find(({ id }) => id === photoId);
      if (location instanceof Error) throw location;
      return location;
    },
  };
  return roll;
}
