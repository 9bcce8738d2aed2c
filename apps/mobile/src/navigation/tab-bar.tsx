import {
  type BottomTabBarProps,
  TabBarLayoutCallbackContext,
} from '@react-navigation/bottom-tabs'
import { type ReactNode, use, useState } from 'react'
import { type LayoutRectangle, View } from 'react-native'
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated'
import { Fade, type Glyph, Icon, Text, Touchable } from '@/components/ui'
import { shadows, springs, useColors } from '@/theme'

const ICON_SIZE = 20

const toneOf = (focused: boolean) => (focused ? 'onAccent' : 'muted')

/** Makes a tab's `tabBarIcon` option. */
export const tabIcon = (icon: Glyph) =>
  function TabIcon({ focused, size }: { focused: boolean; size: number }) {
    return <Icon icon={icon} size={size} tone={toneOf(focused)} />
  }

function SlidingPill({ x, width }: LayoutRectangle) {
  const slide = useAnimatedStyle(() => ({
    width: withSpring(width, springs.slide),
    transform: [{ translateX: withSpring(x, springs.slide) }],
  }))

  return (
    <Animated.View style={[{ position: 'absolute', top: 0, bottom: 0 }, slide]}>
      <View className="flex-1 rounded-full bg-accent" />
    </Animated.View>
  )
}

/** Shows each tab's `title` and `tabBarIcon`, and `action` at their right. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  action,
}: BottomTabBarProps & { action?: ReactNode }) {
  const reportLayout = use(TabBarLayoutCallbackContext)
  const colors = useColors()
  const [places, setPlaces] = useState<Record<number, LayoutRectangle>>({})
  const focusedPlace = places[state.index]

  const tabs = state.routes.map((route, index) => {
    const { title = route.name, tabBarIcon } =
      descriptors[route.key]?.options ?? {}
    const focused = index === state.index

    function open() {
      const { defaultPrevented } = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      })
      if (!focused && !defaultPrevented)
        navigation.navigate(route.name, route.params)
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={title}
        aria-selected={focused}
        onPress={open}
        onLayout={({ nativeEvent: { layout } }) =>
          setPlaces((known) => ({ ...known, [index]: layout }))
        }
        className="min-h-14 shrink grow items-center justify-center rounded-full px-1"
      >
        {tabBarIcon?.({
          focused,
          size: ICON_SIZE,
          color: colors[toneOf(focused)],
        })}
        <Text
          strong
          variant="caption"
          tone={toneOf(focused)}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Text>
      </Touchable>
    )
  })

  return (
    <View
      onLayout={({ nativeEvent }) => reportLayout?.(nativeEvent.layout)}
      className="absolute inset-x-0 bottom-0 flex-row items-center gap-2 px-3 pt-2"
      style={{ paddingBottom: insets.bottom + 10 }}
    >
      <Fade from="bottom" />
      <View
        className="flex-1 rounded-full border border-line bg-card p-[3px]"
        style={shadows.floating}
      >
        <View role="tablist" className="flex-row">
          {focusedPlace && <SlidingPill {...focusedPlace} />}
          {tabs}
        </View>
      </View>
      {action}
    </View>
  )
}
