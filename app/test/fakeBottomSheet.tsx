// The real sheet needs layout events to close, and the library's own mock is always open.
import { Fragment, useId, useImperativeHandle, useLayoutEffect, useState } from 'react'
import { create } from 'zustand'

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native'

const usePortalContents = create(() => ({}))

function PortalHost() {
  const entries = Object.entries(usePortalContents())
  return entries.map(([id, content]) => <Fragment key={id}>{content}</Fragment>)
}

export function BottomSheetModalProvider({ children }) {
  return (
    <>
      {children}
      <PortalHost />
    </>
  )
}

export function BottomSheetModal({ ref, children }) {
  const id = useId()
  const [isPresented, setIsPresented] = useState(false)
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }))
  useLayoutEffect(() => {
    if (!isPresented) return
    usePortalContents.setState({ [id]: children })
    return () => usePortalContents.setState({ [id]: null })
  }, [children, id, isPresented])
  return null
}
