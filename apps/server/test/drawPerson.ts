import sharp from "sharp";

export const ROOM_COLOUR = "#30a040";
export const SKIN_COLOUR = "#a8704c";

/** A head and shoulders that the model takes for a person, in the middle of a green room. */
export const drawPerson = (width = 720, height = width) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="-50 0 100 100">
    <rect x="-500" y="-500" width="1000" height="1000" fill="${ROOM_COLOUR}"/>
    <path d="M-44 300V100Q-42 78-26 74L-8 68H8L26 74Q42 78 44 100V300Z" fill="#283044"/>
    <path d="M-8 55V69Q0 78 8 69V55Z" fill="#905c3c"/>
    <ellipse cy="33" rx="19" ry="20" fill="#201410"/>
    <ellipse cy="44" rx="19" ry="5" fill="#986440"/>
    <ellipse cy="43" rx="16" ry="21" fill="${SKIN_COLOUR}"/>
    <path d="M-17 36Q-14 18 0 19Q15 18 17 36Q8 24-4 27Q-12 28-17 36Z" fill="#201410"/>
    <g fill="#eee"><ellipse cx="-6.5" cy="41" rx="3.2" ry="1.6"/><ellipse cx="6.5" cy="41" rx="3.2" ry="1.6"/></g>
    <g fill="#201410"><circle cx="-6.5" cy="41" r="1.6"/><circle cx="6.5" cy="41" r="1.6"/></g>
    <path d="M-11 37Q-7 35-3 37M3 37Q7 35 11 37M-3 50Q0 52 3 50" fill="none" stroke="#402818"/>
    <path d="M-6 55Q0 54 6 55Q0 60-6 55Z" fill="#803030"/>
  </svg>`),
  )
    .jpeg({ quality: 85 })
    .toBuffer();
