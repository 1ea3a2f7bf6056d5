from tests.support.accounts import NEW_PASSWORD, PASSWORD, WRONG_CODE, get_error

EMAIL = "zoe@example.org"


async def start_registration(accounts, email=EMAIL, **fields):
    return await accounts.post_json("/auth/register", email=email, fullName="Zoé", **fields)


async def confirm_registration(accounts, code=None, password=PASSWORD, **fields):
    code = code or await accounts.read_mailed_code()
    return await accounts.post_json(
        "/auth/register/confirm",
        email=EMAIL,
        fullName="Zoé",
        password=password,
        code=code,
        **fields,
    )


async def test_founder_sets_up_mfa_and_ends_without_a_role(accounts):
    await start_registration(accounts)

    challenge = (await confirm_registration(accounts, isFounder=True)).json()

    assert (await accounts.set_up_mfa(challenge["mfaToken"]))["identity"]["role"] is None


async def test_founder_who_quit_before_mfa_setup_gets_it_again(accounts):
    await start_registration(accounts)
    await confirm_registration(accounts, isFounder=True)

    assert (await accounts.log_in(EMAIL)).json()["status"] == "mfa_setup_required"


async def test_future_candidate_needs_no_mfa(accounts):
    await start_registration(accounts)

    assert (await confirm_registration(accounts)).json()["status"] == "authenticated"


async def test_registration_answers_the_same_for_an_existing_account(accounts, candidate):
    responses = [await start_registration(accounts, email) for email in (EMAIL, candidate.email)]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


async def test_existing_account_is_mailed_no_code(accounts, candidate):
    await start_registration(accounts, candidate.email)

    assert await accounts.read_mailed_code() is None


async def test_registering_the_address_of_someone_else_sets_no_password(accounts):
    await start_registration(accounts, password=NEW_PASSWORD)

    await confirm_registration(accounts)

    assert get_error(await accounts.log_in(EMAIL, NEW_PASSWORD)) == (422, "invalid_credentials")


async def test_confirmation_code_works_once(accounts):
    await start_registration(accounts)
    await confirm_registration(accounts)

    assert get_error(await confirm_registration(accounts)) == (422, "invalid_mailed_code")


async def test_confirmation_code_expires_after_30_minutes(accounts, clock):
    await start_registration(accounts)
    code = await accounts.read_mailed_code()

    clock.advance_time(minutes=30)

    assert get_error(await confirm_registration(accounts, code)) == (422, "invalid_mailed_code")


async def test_five_wrong_tries_void_the_confirmation_code(accounts):
    await start_registration(accounts)
    code = await accounts.read_mailed_code()

    for _ in range(5):
        await confirm_registration(accounts, WRONG_CODE)

    assert get_error(await confirm_registration(accounts, code)) == (422, "invalid_mailed_code")


async def test_first_code_still_works_after_a_resend(accounts):
    await start_registration(accounts)
    first_code = await accounts.read_mailed_code()

    await start_registration(accounts)
    await accounts.deliver_mails()

    assert (await confirm_registration(accounts, first_code)).status_code == 200


async def test_sixth_code_mail_in_an_hour_is_refused(accounts):
    responses = [await start_registration(accounts) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


async def test_short_password_is_refused(accounts):
    await start_registration(accounts)

    assert get_error(await confirm_registration(accounts, password="123456789")) == (
        422,
        "invalid_input",
    )


async def test_institution_code_brands_the_confirmation_mail(accounts, institution):
    await start_registration(accounts, institutionCode=institution.code)

    [mail] = await accounts.deliver_mails()

    assert mail["From"].addresses[0].display_name == institution.name
