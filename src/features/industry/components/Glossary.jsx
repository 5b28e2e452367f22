import { Card, Stack, Typography } from '../../../design-system';

export function Glossary({ terms }) {
  return (
    <Card gap="lg">
      {terms.map(({ term, meaning }) => (
        <Stack key={term} gap="xxs" accessible>
          <Typography variant="subheading" color="accent">
            {term}
          </Typography>
          <Typography variant="reading">{meaning}</Typography>
        </Stack>
      ))}
    </Card>
  );
}
