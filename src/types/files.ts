/** A file in the shape that React Native's FormData sends as a multipart part. */
export interface UploadFile {
  uri: string;
  name: string;
  type: string;
  size: number;
}
