import { SaxesParser } from 'saxes';

import {
  createFormatReader,
  type FileContent,
  type FormatReader,
  type XmlElement,
} from './formatReaders';
import { InvalidFileError } from './routeFile';

const MAX_ELEMENT_DEPTH = 64;
const MAX_ATTRIBUTE_COUNT = 256;

function createUnsupportedFormatError(): InvalidFileError {
  return new InvalidFileError(
    'unsupported_format',
    'This is not a GPX, TCX or KML file. Export the route as GPX.',
  );
}

function createUnsafeXmlError(finding: string): InvalidFileError {
  return new InvalidFileError('unsafe_xml', `The file ${finding}, which no route file needs.`);
}

/** Streams the elements to the format's reader. No tree is built, so a limit stops the work at once. */
export function readXmlDocument(xmlText: string): FileContent {
  const parser = new SaxesParser();
  const openElements: XmlElement[] = [];
  let reader = null as FormatReader | null;
  let attributeCount = 0;

  function appendText(text: string): void {
    const element = openElements.at(-1);
    if (element) element.text += text;
  }

  parser.on('doctype', (doctype) => {
    if (doctype.includes('<!ENTITY')) throw createUnsafeXmlError('has XML entity declarations');
  });
  parser.on('attribute', () => {
    if (++attributeCount <= MAX_ATTRIBUTE_COUNT) return;
    throw createUnsafeXmlError(`has an element with more than ${MAX_ATTRIBUTE_COUNT} attributes`);
  });
  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    reader ??= createFormatReader(name);
    if (!reader) throw createUnsupportedFormatError();
    if (openElements.length >= MAX_ELEMENT_DEPTH) {
      throw createUnsafeXmlError(`has elements nested more than ${MAX_ELEMENT_DEPTH} deep`);
    }
    const parentName = openElements.at(-1)?.name ?? '';
    openElements.push({ name, parentName, attributes: tag.attributes, text: '' });
    attributeCount = 0;
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('closetag', () => {
    const element = openElements.pop();
    if (element) reader?.readElement(element);
  });
  parser.on('error', ({ message }) => {
    if (!reader) throw createUnsupportedFormatError();
    const cause = message.replace(/^[\d:]+ /, '');
    throw new InvalidFileError(
      'malformed_xml',
      `The file is damaged or incomplete. Its XML is invalid at line ${parser.line}: ${cause.slice(0, 100)}`,
    );
  });
  parser.write(xmlText).close();
  if (!reader) throw createUnsupportedFormatError();
  return reader.getContent();
}
