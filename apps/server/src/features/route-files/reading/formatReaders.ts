import { MAX_TITLE_LENGTH, type RoutePoint } from '@fernmile/contracts';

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

/** The lines of one element type in a file. */
interface NamedLines {
  lines: SegmentList;
  names: string[];
}

function createNamedLines(): NamedLines {
  return { lines: new SegmentList(), names: [] };
}

/** A file can hold one line in several forms, so only the first form that is present counts. */
function selectLines(forms: NamedLines[]): Pick<FileContent, 'lineNames' | 'segments'> {
  const { lines, names } = forms.find((form) => form.lines.pointCount >= 2) ?? forms[0];
  return { lineNames: names, segments: lines.segments };
}

class GpxReader implements FormatReader {
  private readonly tracks = createNamedLines();
  private readonly routes = createNamedLines();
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
    const { documentName, hasWaypoints } = this;
    return { documentName, hasWaypoints, ...selectLines([this.tracks, this.routes]) };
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
    const { notes, courseName } = this;
    const isTitle = notes.startsWith(courseName) && notes.length <= MAX_TITLE_LENGTH;
    const documentName = isTitle ? notes : courseName;
    return { documentName, lineNames: [], segments: this.lines.segments, hasWaypoints: false };
  }

  /** A trackpoint without a position holds only sensor values. */
  private readTrackpoint(): void {
    const { lon, lat, elevation } = this.pointTexts;
    if (lon !== undefined || lat !== undefined) this.lines.addPoint(lon, lat, elevation);
    this.pointTexts = {};
  }
}

const KML_LINE_NAMES = ['Track', 'LineString', 'LinearRing'];

class KmlReader implements FormatReader {
  private readonly tracks = createNamedLines();
  private readonly paths = createNamedLines();
  /** Google Earth saves a path that ends at its start as a polygon. */
  private readonly outlines = createNamedLines();
  private documentName = '';
  private placemark: { name: string; form?: NamedLines } = { name: '' };
  /** An altitude that is relative to the ground is not an elevation. */
  private line = { coordinatesText: '', isAltitudeRelative: false };
  private hasWaypoints = false;

  readElement({ name, parentName, text }: XmlElement): void {
    if (KML_LINE_NAMES.includes(parentName)) this.readLineProperty(name, text);
    else if (name === 'Track') this.endLine(this.tracks);
    else if (name === 'LineString') this.readCoordinates(this.paths);
    else if (name === 'outerBoundaryIs') this.readCoordinates(this.outlines);
    else if (name === 'Point') this.hasWaypoints = true;
    else if (name === 'Placemark') this.endPlacemark();
    else if (parentName === 'Placemark' && name === 'name') this.placemark.name = text;
    else if (parentName === 'Document' && name === 'name') this.documentName ||= text;
  }

  getContent(): FileContent {
    const { tracks, paths, outlines, hasWaypoints } = this;
    const documentName = this.documentName.trim().replace(/\.km[lz]$/i, '');
    return { documentName, hasWaypoints, ...selectLines([tracks, paths, outlines]) };
  }

  private readLineProperty(name: string, text: string): void {
    if (name === 'altitudeMode') this.line.isAltitudeRelative = text.includes('relativeTo');
    else if (name === 'coordinates') this.line.coordinatesText = text;
    else if (name === 'coord') this.readTuple(this.tracks, text.trim(), /\s+/);
  }

  /** White space separates the tuples, and some tools also write it after a comma. */
  private readCoordinates(form: NamedLines): void {
    const tuples = this.line.coordinatesText.replace(/,\s+/g, ',').matchAll(/\S+/g);
    for (const [tuple] of tuples) this.readTuple(form, tuple, /,/);
    this.endLine(form);
  }

  private readTuple({ lines }: NamedLines, tuple: string, separator: RegExp): void {
    const [lon, lat, altitude, ...surplusValues] = tuple.split(separator, 4);
    if (surplusValues.some(Boolean)) {
      throw new InvalidFileError(
        'invalid_coordinate',
        'A point has more than three numbers. KML needs decimal points, not decimal commas.',
      );
    }
    // An empty `gx:coord` marks a time without a position.
    if (tuple) lines.addPoint(lon, lat, this.line.isAltitudeRelative ? undefined : altitude);
  }

  private endLine(form: NamedLines): void {
    form.lines.endSegment();
    this.placemark.form = form;
    this.line = { coordinatesText: '', isAltitudeRelative: false };
  }

  private endPlacemark(): void {
    this.placemark.form?.names.push(this.placemark.name);
    this.placemark = { name: '' };
  }
}

/** The root element decides the format, so the file's name and extension do not matter. */
export function createFormatReader(rootName: string): FormatReader | null {
  if (rootName === 'gpx') return new GpxReader();
  if (rootName === 'TrainingCenterDatabase') return new TcxReader();
  if (rootName === 'kml') return new KmlReader();
  return null;
}
