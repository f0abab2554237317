import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  // Lines up with the greeting on Home, which is centred on a button.
  title: {marginTop: 6},
});
