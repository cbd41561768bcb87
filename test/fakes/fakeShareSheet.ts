import type { ShareSheet } from '../../apps/family/src/native/shareSheet';

export class FakeShareSheet implements ShareSheet {
  readonly texts: string[] = [];

  async shareText(text: string) {
    this.texts.push(text);
  }
}
