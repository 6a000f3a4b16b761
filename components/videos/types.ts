export interface VideoExportProps {
  videoId: string;
  onDone(): void;
}
