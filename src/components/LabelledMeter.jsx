import { Meter, Row, Stack, Typography } from '../design-system';

/** A bar filled to `ratio` (0 to 1), followed by a `label` that gives the same figure in words. */
export function LabelledMeter({ ratio, label }) {
  return (
    <Row>
      <Stack fill>
        <Meter ratio={ratio} />
      </Stack>
      <Typography variant="tag" color="accent" maxFontSizeMultiplier={1.5}>
        {label}
      </Typography>
    </Row>
  );
}
