export { MediaPickerSheet } from "./components/MediaPickerSheet";
export { MediaThumbnail } from "./components/MediaThumbnail";
export { MediaViewer } from "./components/MediaViewer";
export { formatDuration, toDisplayMedia, type DisplayMedia, type PickedMedia } from "./display";
export { uploadMedia } from "./upload";
