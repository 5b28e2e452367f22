import { Children } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme';
import { Card } from './Card';

/** A card of full-width rows, such as MenuItem and ToggleItem, with a line between them. */
export function MenuCard({ children }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.divided}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: { padding: 0, gap: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
