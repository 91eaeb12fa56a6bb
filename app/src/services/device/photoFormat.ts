export const LONGEST_EDGE = 1200;
export const JPEG_QUALITY = 0.8;

export function base64Of(dataUrl: string): string {
    return dataUrl.slice(dataUrl.indexOf(',') + 1);
}
