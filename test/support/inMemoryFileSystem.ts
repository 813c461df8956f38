// The part of expo-file-system that the app uses. Like the native module, it throws on creating or
// moving to a path that exists, and on deleting a path that does not.

/** A directory has the content null. */
export const contentsByUri = new Map<string, string | null>();

export const Paths = { cache: 'file:///cache' };

class FileSystemEntry {
  uri: string;

  constructor(...segments: (string | FileSystemEntry)[]) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  get exists() {
    return contentsByUri.has(this.uri);
  }

  create() {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    contentsByUri.set(this.uri, null);
  }

  delete() {
    if (!contentsByUri.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    for (const uri of contentsByUri.keys()) {
      if (uri.startsWith(`${this.uri}/`)) contentsByUri.delete(uri);
    }
  }
}

export class Directory extends FileSystemEntry {}

export class File extends FileSystemEntry {
  write(content: string) {
    contentsByUri.set(this.uri, content);
  }

  async move(destination: File) {
    destination.create();
    destination.write(contentsByUri.get(this.uri));
    this.delete();
  }
}
