export { EditedPhotoScreen as default } from '../../features/edit/edited-photo-screen.tsx';
