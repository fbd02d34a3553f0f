export { deviceSharing } from './deviceSharing';
export { ShareFileButton } from './ShareFileButton';
export { ShareTextButton } from './ShareTextButton';
export { SharingProvider } from './sharingService';
export type { SharingService } from './sharingService';
