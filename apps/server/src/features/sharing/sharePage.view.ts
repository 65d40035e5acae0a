import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Route } from '@fernmile/contracts';
import {
  ACTIVITY_LABELS,
  formatDistance,
  formatDuration,
  formatElevation,
  formatMakerName,
  HAZARD_LABELS,
  ROUTE_TAG_LABELS,
} from '@fernmile/formatting';
import { buildElevationProfile, getRelativeHeight } from '@fernmile/geometry';
import { Eta } from 'eta';

import type { ServerConfig } from '../../shared/config';
import { buildMapPicture } from './mapPicture';

const TEMPLATE_DIRECTORY = path.join(import.meta.dirname, 'templates');
const LOGO_URL = `data:image/png;base64,${readFileSync(path.join(TEMPLATE_DIRECTORY, 'logo.png'), 'base64')}`;

// `<%= %>` escapes its value for HTML.
const templates = new Eta({ views: TEMPLATE_DIRECTORY, cache: true });

interface Figure {
  label: string;
  value: string;
  /** The same quantity in miles or feet, since the recipient's units are unknown. */
  imperialValue?: string;
}

interface ProfileChart {
  /** From 0 to 1, at equal distances; `null` where the elevation is unknown. */
  heights: (number | null)[];
  range: string;
}

function listFigures({ distanceM, durationS, ascentM, descentM }: Route): Figure[] {
  const elevationFigures = Object.entries({ Ascent: ascentM, Descent: descentM })
    .filter(([, heightM]) => heightM !== null)
    .map(([label, heightM]) => ({
      label,
      value: formatElevation(heightM, 'km'),
      imperialValue: formatElevation(heightM, 'mi'),
    }));
  return [
    {
      label: 'Distance',
      value: formatDistance(distanceM, 'km'),
      imperialValue: formatDistance(distanceM, 'mi'),
    },
    { label: 'Time', value: formatDuration(durationS) },
    ...elevationFigures,
  ];
}

function buildProfileChart({ geometry }: Route): ProfileChart | null {
  const profile = buildElevationProfile(geometry);
  if (!profile) return null;
  return {
    heights: profile.elevationsM.map((elevationM) =>
      elevationM === null ? null : getRelativeHeight(profile, elevationM),
    ),
    range: `${formatElevation(profile.lowestM, 'km')} to ${formatElevation(profile.highestM, 'km')}`,
  };
}

function renderPage(templateName: string, values: object): string {
  return templates.render(templateName, { ...values, logoUrl: LOGO_URL });
}

export function renderSharePage(
  { appLinks }: ServerConfig,
  route: Route,
  shareToken: string,
): string {
  const activity = ACTIVITY_LABELS[route.activity];
  return renderPage('sharedRoute', {
    title: route.title,
    summary: `${activity} · ${formatDistance(route.distanceM, 'km')} · ${formatDuration(route.durationS)}`,
    activity,
    makerName: formatMakerName(route.makerName),
    description: route.description,
    tags: route.tags.map((tag) => ROUTE_TAG_LABELS[tag]),
    hazards: [...new Set(route.hazards.map(({ type }) => HAZARD_LABELS[type]))],
    figures: listFigures(route),
    map: buildMapPicture(route),
    profile: buildProfileChart(route),
    appUrl: `fernmile://s/${shareToken}`,
    gpxUrl: `/routes/${route.id}/export?format=gpx&shareToken=${shareToken}`,
    appStoreUrl: appLinks.appStoreUrl,
    playStoreUrl: appLinks.playStoreUrl,
  });
}

export function renderUnavailablePage(): string {
  return renderPage('message', {
    title: 'No longer available',
    message:
      'This link has ended, or part of it is missing. Ask the person who sent it for a new one.',
  });
}

export function renderFailurePage(): string {
  return renderPage('message', {
    title: 'Could not load this route',
    message: 'Something went wrong on our side. Try again in a moment.',
  });
}
