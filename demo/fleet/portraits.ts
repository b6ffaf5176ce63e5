import express, { type Express } from 'express';

import { nthOf } from './nthOf';

export const PORTRAITS_PATH = '/demo/portraits';

// The lengths share no factor, so neighbours differ in every feature.
const SKINS = ['#F2C9A5', '#8D5A3B', '#DDA57B', '#5F3B28', '#C08552'];
const HAIR_COLOURS = ['#2B2118', '#6B4226', '#8A8D91'];
const GROUNDS = ['#FBD9E3', '#D6E8F7', '#DDEFD3', '#FCE9C5', '#E6DDF5', '#D3EFEC', '#F7DCCB'];
const SHIRTS = ['#23395B', '#C81E5E'];
const HAIRCUTS = [
  { behind: '', front: 'M31 44Q28 19 50 19Q72 19 69 44Q66 31 58 30Q42 35 35 32Q32 37 31 44Z' },
  {
    behind: 'M27 46Q26 18 50 18Q74 18 73 46L75 72H25Z',
    front: 'M31 46Q30 21 50 21Q70 21 69 46Q57 40 49 29Q43 40 31 46Z',
  },
  { behind: 'M50 13a24 23 0 1 0 .1 0Z', front: 'M31 42Q31 22 50 22Q69 22 69 42Q64 31 50 31Q36 31 31 42Z' },
  { behind: 'M50 9a9 9 0 1 0 .1 0Z', front: 'M31 45Q29 21 50 21Q71 21 69 45Q63 33 50 30Q37 33 31 45Z' },
];

export function portraitUrl(index: number): string {
  return `${PORTRAITS_PATH}/${index}.svg`;
}

function drawPortrait(index: number): string {
  const skin = nthOf(SKINS, index);
  const hair = nthOf(HAIR_COLOURS, index);
  const { behind, front } = nthOf(HAIRCUTS, index);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="200" height="200">
<path d="M0 0H100V100H0Z" fill="${nthOf(GROUNDS, index)}"/><path d="${behind}" fill="${hair}"/>
<path d="M14 100Q16 75 42 73H58Q84 75 86 100Z" fill="${nthOf(SHIRTS, index)}"/>
<path d="M42 60H58V74L50 83L42 74Z" fill="${skin}"/><path d="M42 62H58V68Q50 74 42 68Z" opacity=".14"/>
<path d="M41 71L50 83L42 87L36 74ZM59 71L50 83L58 87L64 74Z" fill="#fff"/>
<ellipse cx="50" cy="45" rx="18" ry="21" fill="${skin}"/><path d="${front}" fill="${hair}"/>
<path d="M43 45v1M57 45v1" stroke="#241A14" stroke-width="3.6" stroke-linecap="round"/>
<path d="M44 55Q50 62 56 55Z" fill="#fff"/></svg>`;
}

/** Stands in for wherever a firm keeps its drivers' photos. */
export function portraitsStandIn(): Express {
  return express().get(/^\/(\d{1,6})\.svg$/, ({ params }, response) => {
    response.type('svg').set('Cache-Control', 'max-age=86400');
    response.send(drawPortrait(Number(params[0])));
  });
}
