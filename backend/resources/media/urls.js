export const mediaUrl = (id) => id && `/media/${id}`;

export const thumbUrl = (id) => id && `/media/${id}?size=thumb`;

export const presentPicture = (id) => ({ id, url: mediaUrl(id), thumbUrl: thumbUrl(id) });
