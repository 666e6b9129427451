import { decodeBuffer } from 'encoding-sniffer';

export function decodeText(bytes: Buffer, contentType = ''): string {
  const charset = /charset=["']?([\w-]+)/i.exec(contentType)?.[1];
  return decodeBuffer(bytes, { defaultEncoding: 'utf-8', transportLayerEncodingLabel: charset });
}
