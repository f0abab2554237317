import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  card: {flexGrow: 1, paddingVertical: 14},
});
