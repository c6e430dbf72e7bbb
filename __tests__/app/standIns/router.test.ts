import {phone, setScene} from './scene';
import {eventually} from './time';

setScene();

test('a link that arrives while Android has no activity opens at the next launch', async () => {
    const {navigator} = phone.device;
    const {router} = phone.app;
    const onLaunch = jest.spyOn(navigator, 'onLaunch');
    const showModal = jest.spyOn(navigator, 'showModal').mockReturnValue();
    const openInTab = jest
        .spyOn(navigator, 'openInTab')
        .mockResolvedValue()
        .mockReturnValueOnce(new Promise(() => {}));
    jest.spyOn(navigator, 'showTabs').mockResolvedValue();
    phone.scope.user.setState({displayName: 'Ada'});
    const join = {name: 'Groups/Join', params: {code: 'ABC234'}};
    router.start();
    router.open(join);
    await eventually(() => expect(openInTab).toHaveBeenCalled());

    const [launchAgain] = onLaunch.mock.lastCall;
    launchAgain();
    await eventually(() => expect(showModal.mock.calls).toEqual([[join]]));
    expect(router.waiting.getState()).toBeNull();
});
