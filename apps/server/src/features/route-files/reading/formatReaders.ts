import type { RoutePoint } from '@fernmile/contracts';

import { InvalidFileError } from './routeFile';
import { checkPointCount, SegmentList } from './SegmentList';

type XmlAttributes = Partial<Record<string, string>>;

/** Names are without their namespace prefix. */
export interface XmlElement {
  name: string;
  parentName: string;
  attributes: XmlAttributes;
  text: string;
}

export interface FileContent {
  documentName: string;
  lineNames: string[];
  segments: RoutePoint[][];
  hasWaypoints: boolean;
}

export interface FormatReader {
  /** Receives each element when it closes, so children come before their parent. */
  readElement(element: XmlElement): void;
  getContent(): FileContent;
}

class GpxReader implements FormatReader {
  private readonly tracks = { lines: new SegmentList(), names: [] as string[] };
  private readonly routes = { lines: new SegmentList(), names: [] as string[] };
  private documentName = '';
  private hasWaypoints = false;
  private elevationText?: string;
  /** Garmin's extension stores the calculated line after each route point inside that point. */
  private extensionPoints: XmlAttributes[] = [];

  readElement({ name, parentName, attributes, text }: XmlElement): void {
    if (name === 'ele') this.elevationText = text;
    else if (name === 'trkpt' || name === 'rtept' || name === 'wpt')
      this.readPoint(name, attributes);
    else if (name === 'rpt') this.readExtensionPoint(attributes);
    else if (name === 'trkseg' || name === 'trk') this.tracks.lines.endSegment();
    else if (name === 'rte') this.routes.lines.endSegment();
    else if (name === 'name') this.readName(parentName, text);
  }

  /** Where a file has both, the route is only the plan from which the track was calculated. */
  getContent(): FileContent {
    const { lines, names } = this.tracks.lines.pointCount >= 2 ? this.tracks : this.routes;
    const { documentName, hasWaypoints } = this;
    return { documentName, lineNames: names, segments: lines.segments, hasWaypoints };
  }

  private readPoint(name: 'trkpt' | 'rtept' | 'wpt', { lon, lat }: XmlAttributes): void {
    if (name === 'wpt') {
      this.hasWaypoints = true;
    } else {
      const { lines } = name === 'trkpt' ? this.tracks : this.routes;
      lines.addPoint(lon, lat, this.elevationText);
      for (const point of this.extensionPoints) lines.addPoint(point.lon, point.lat);
    }
    this.elevationText = undefined;
    this.extensionPoints = [];
  }

  private readExtensionPoint(attributes: XmlAttributes): void {
    this.extensionPoints.push(attributes);
    checkPointCount(this.extensionPoints.length);
  }

  private readName(parentName: string, text: string): void {
    if (parentName === 'trk') this.tracks.names.push(text);
    else if (parentName === 'rte') this.routes.names.push(text);
    else if (parentName === 'metadata' || parentName === 'gpx') this.documentName = text;
  }
}

class TcxReader implements FormatReader {
  private readonly lines = new SegmentList();
  private courseName = '';
  private notes = '';
  private pointTexts: { lon?: string; lat?: string; elevation?: string } = {};

  readElement({ name, parentName, text }: XmlElement): void {
    if (parentName === 'Position' && name === 'LongitudeDegrees') this.pointTexts.lon = text;
    else if (parentName === 'Position' && name === 'LatitudeDegrees') this.pointTexts.lat = text;
    else if (name === 'AltitudeMeters') this.pointTexts.elevation = text;
    else if (name === 'Trackpoint') this.readTrackpoint();
    else if (name === 'CoursePoint') this.pointTexts = {};
    else if (name === 'Track') this.lines.endSegment();
    else if (parentName === 'Course' && name === 'Name') this.courseName ||= text;
    else if (parentName === 'Course' && name === 'Notes') this.notes ||= text;
  }

  /** A course name has at most 15 characters, so our export repeats the whole title in the notes. */
  getContent(): FileContent {
    const documentName = this.notes.startsWith(this.courseName) ? this.notes : this.courseName;
    return { documentName, lineNames: [], segments: this.lines.segments, hasWaypoints: false };
  }

  /** A trackpoint without a position holds only sensor values. */
  private readTrackpoint(): void {
    const { lon, lat, elevation } = this.pointTexts;
    if (lon !== undefined || lat !== undefined) this.lines.addPoint(lon, lat, elevation);
    this.pointTexts = {};
  }
}

class KmlReader implements FormatReader {
  private readonly lines = new SegmentList();
  private readonly lineNames: string[] = [];
  private documentName = '';
  private placemark = { name: '', hasLine: false };
  private hasWaypoints = false;

  readElement({ name, parentName, text }: XmlElement): void {
    if (parentName === 'LineString' && name === 'coordinates') this.readCoordinates(text);
    else if (parentName === 'Track' && name === 'coord') this.readTuple(text.trim(), /\s+/);
    else if (name === 'LineString' || name === 'Track') this.endLine();
    else if (name === 'Point') this.hasWaypoints = true;
    else if (name === 'Placemark') this.endPlacemark();
    else if (parentName === 'Placemark' && name === 'name') this.placemark.name = text;
    else if (parentName === 'Document' && name === 'name') this.documentName ||= text;
  }

  getContent(): FileContent {
    const { lineNames, lines, hasWaypoints } = this;
    const documentName = this.documentName.trim().replace(/\.km[lz]$/i, '');
    return { documentName, lineNames, segments: lines.segments, hasWaypoints };
  }

  /** White space separates the tuples, and some tools also write it after a comma. */
  private readCoordinates(text: string): void {
    for (const [tuple] of text.replace(/,\s+/g, ',').matchAll(/\S+/g)) this.readTuple(tuple, /,/);
  }

  private readTuple(tuple: string, separator: RegExp): void {
    const [lon, lat, elevation, ...surplusValues] = tuple.split(separator, 4);
    if (surplusValues.some(Boolean)) {
      throw new InvalidFileError(
        'invalid_coordinate',
        'A point has more than three numbers. KML needs decimal points, not decimal commas.',
      );
    }
    // An empty `gx:coord` marks a time without a position.
    if (tuple) this.lines.addPoint(lon, lat, elevation);
  }

  private endLine(): void {
    this.lines.endSegment();
    this.placemark.hasLine = true;
  }

  private endPlacemark(): void {
    if (this.placemark.hasLine) this.lineNames.push(this.placemark.name);
    this.placemark = { name: '', hasLine: false };
  }
}

/** The root element decides the format, so the file's name and extension do not matter. */
export function createFormatReader(rootName: string): FormatReader | null {
  if (rootName === 'gpx') return new GpxReader();
  if (rootName === 'TrainingCenterDatabase') return new TcxReader();
  if (rootName === 'kml') return new KmlReader();
  return null;
}
