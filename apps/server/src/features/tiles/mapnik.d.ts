// The package ships no types. This declares the part of its API that the server uses.
declare module '@mapnik/mapnik' {
  type Callback<Result> = (error: Error | null, result: Result) => void;

  class ImageView {
    encode(format: string, callback: Callback<Buffer>): void;
  }

  class Image {
    static fromBufferSync(width: number, height: number, rgbaBytes: Buffer): Image;
    constructor(width: number, height: number);
    encodeSync(format: string): Buffer;
    view(x: number, y: number, width: number, height: number): ImageView;
  }

  class Map {
    constructor(width: number, height: number);
    extent: number[];
    clear(): void;
    clone(): Map;
    fromString(
      xml: string,
      options: { strict: boolean; base: string },
      callback: Callback<Map>,
    ): void;
    render(image: Image, options: { buffer_size: number }, callback: Callback<Image>): void;
  }

  const mapnik: {
    Image: typeof Image;
    Map: typeof Map;
    settings: { paths: { input_plugins: string } };
    registerDatasource(pluginPath: string): boolean;
    registerFonts(fontPath: string): boolean;
  };
  export type { Image, Map };
  export default mapnik;
}
