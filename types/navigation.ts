/** A screen that declares these props gives its route the parameter type `Params`. */
export interface ScreenProps<Params extends object | undefined = undefined> {
  route: { params: Params };
}
