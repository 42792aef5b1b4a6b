import type { profileEndpoints } from '@penpal/contract';
import { deletePhoto, uploadPhoto } from '../../features/members/photos';
import { getMe } from '../../features/profile/get-me';
import { getMember } from '../../features/profile/get-member';
import { saveProfile } from '../../features/profile/save-profile';
import type { Handlers } from '../handler';

export const profileHandlers: Handlers<typeof profileEndpoints> = {
  getMe,
  saveProfile,
  uploadPhoto,
  deletePhoto,
  getMember,
};
