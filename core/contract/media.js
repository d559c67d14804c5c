import * as z from 'zod';
import { LIMITS } from '../rules/limits.js';

export const fileKey = z.string().regex(/^[\w.-]{1,100}$/, 'unknown_photo');

export const routes = {
  uploadPhoto: {
    method: 'post',
    path: '/media',
    auth: 'captain',
    summary: 'Upload a photo in the multipart field `file`',
    status: 201,
    ownIdempotency: true,
    uploadBytes: LIMITS.photoBytes,
    response: z.object({ fileKey: z.string() }),
  },
  getPhoto: {
    method: 'get',
    path: '/media/:fileKey',
    auth: 'captain',
    summary: "One of the captain's own photos",
    params: z.object({ fileKey }),
    produces: 'image/jpeg',
  },
};

export const errors = {
  file_required: {
    status: 400,
    en: 'Send one file, in the multipart field "file".',
    ar: 'ابعت ملف واحد في الخانة "file".',
  },
  not_an_image: {
    status: 415,
    en: 'That file is not a JPEG, PNG or WebP photo. Take the photo again.',
    ar: 'الملف ده مش صورة سليمة. صوّر تاني.',
  },
  too_many_pixels: {
    status: 413,
    en: 'That photo has more than 25 megapixels.',
    ar: 'الصورة دي أكبر من 25 ميجابكسل.',
  },
  too_many_photos: {
    status: 429,
    en: 'You have sent too many photos today. Try again later.',
    ar: 'بعتّ صور كتير النهارده. جرّب تاني بعدين.',
  },
  unknown_photo: { status: 404, en: 'We do not have that photo. Take it again.', ar: 'الصورة دي موصلتناش. صوّر تاني.' },
  photo_already_used: {
    status: 409,
    en: 'That photo was already used. Take a new one.',
    ar: 'الصورة دي اتستخدمت قبل كده. صوّر صورة جديدة.',
  },
  file_store_unavailable: {
    status: 503,
    en: 'We cannot reach our photo store just now. Try again.',
    ar: 'مش قادرين نوصل لمخزن الصور دلوقتي. جرّب تاني.',
  },
};
