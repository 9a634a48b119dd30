import AggregatesBlocky from '../../../assets/illustrations/layers/aggregates-blocky.svg';
import AggregatesCrumb from '../../../assets/illustrations/layers/aggregates-crumb.svg';
import AggregatesPlaty from '../../../assets/illustrations/layers/aggregates-platy.svg';
import ColorEven from '../../../assets/illustrations/layers/color-even.svg';
import ColorGray from '../../../assets/illustrations/layers/color-gray.svg';
import ColorMottled from '../../../assets/illustrations/layers/color-mottled.svg';
import PoresMany from '../../../assets/illustrations/layers/pores-many.svg';
import PoresNone from '../../../assets/illustrations/layers/pores-none.svg';
import PoresSome from '../../../assets/illustrations/layers/pores-some.svg';
import RootsBlocked from '../../../assets/illustrations/layers/roots-blocked.svg';
import RootsFew from '../../../assets/illustrations/layers/roots-few.svg';
import RootsMany from '../../../assets/illustrations/layers/roots-many.svg';
import SmellEarthy from '../../../assets/illustrations/layers/smell-earthy.svg';
import SmellMusty from '../../../assets/illustrations/layers/smell-musty.svg';
import SmellSour from '../../../assets/illustrations/layers/smell-sour.svg';

/** The drawings of each layer question's options, by question key and answer value. */
export const ANSWER_DRAWINGS = {
  aggregateShape: [AggregatesCrumb, AggregatesBlocky, AggregatesPlaty],
  roots: [RootsMany, RootsFew, RootsBlocked],
  pores: [PoresMany, PoresSome, PoresNone],
  colorMottling: [ColorEven, ColorMottled, ColorGray],
  smell: [SmellEarthy, SmellMusty, SmellSour],
};
