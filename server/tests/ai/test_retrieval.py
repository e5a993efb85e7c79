import pytest

from tests.actors import build_category_upsert, build_change, build_template_upsert
from tests.ai.builders import build_payload

LIBRARY = {
    "Refund timing": "Your refund reaches your card within five business days.",
    "Late delivery": "Sorry that your order is delayed. The carrier has a new delivery date.",
    "Reset password": "Choose Forgot password on the sign-in page, and we will email you a link.",
    "Invoice copy": "The invoice for your order is attached.",
    "Warranty": "Every product has a warranty of two years.",
    "Opening hours": "Our team is here from Monday to Friday, whatever the season.",
    "Colis endommagé": "Nous sommes désolés que votre colis soit endommagé. Nous le remplaçons.",
    "Rechnung": "Ihre Rechnung finden Sie im Anhang.",
    "Возврат денег": "Мы оформим возврат в течение пяти дней.",
    "Zwrot przesyłki": "Etykieta zwrotna jest w załączniku.",
    "حجز الفندق": "تم تأكيد الحجز في الفندق",
    "退款说明": "退款将在五个工作日内到账。",
}
REFUND_QUESTION = "When will the refund be on my card?"


@pytest.fixture(autouse=True)
def templates(manager):
    changes = [
        build_template_upsert(scope="company", title=title, body=body)
        for title, body in LIBRARY.items()
    ]
    return {
        result["template"]["title"]: result["template"] for result in manager.push_changes(*changes)
    }


def list_source_titles(actor, message):
    response = actor.client.post("/ai/reply", json=build_payload(text=message))
    return [source["title"] for source in response.json["sources"]]


def create_in_category(manager, category, title, body="We will take care of it."):
    manager.create_template(scope="company", categoryId=category["id"], title=title, body=body)


def create_categories(manager, *names):
    return [manager.create_category(scope="company", name=name) for name in names]


def test_a_matching_template_is_sent_and_named(member, ai_provider, templates):
    response = member.client.post("/ai/reply", json=build_payload(text=REFUND_QUESTION))

    expected_source = {"id": templates["Refund timing"]["id"], "title": "Refund timing"}
    assert response.json["sources"] == [expected_source]
    [reference] = ai_provider.requests[0].references
    assert reference.body == LIBRARY["Refund timing"]


@pytest.mark.parametrize(
    ("message", "expected_title"),
    [
        ("Hi, I still haven't been refunded", "Refund timing"),
        ("Why are deliveries always delayed?", "Late delivery"),
        ("Mon colis est arrive ENDOMMAGE", "Colis endommagé"),
        ("Wo finde ich meine Rechnungen?", "Rechnung"),
        ("Когда ждать возврата?", "Возврат денег"),
        ("Gdzie jest etykieta przesyłki?", "Zwrot przesyłki"),
        ("أريد حجز فندق", "حجز الفندق"),
        ("我想退款", "退款说明"),
    ],
)
def test_word_forms_match_in_any_language(member, message, expected_title):
    assert list_source_titles(member, message)[:1] == [expected_title]


def test_a_long_email_finds_its_topic(member):
    message = (
        "Dear Sir or Madam,\n\nI hope you are well. Last month I bought a kettle as a birthday "
        "gift for my aunt, who sent it back. Your colleague promised a refund, but my card "
        "statement shows nothing after ten days. Could you look into the refund?\n\n"
        "Kind regards,\nMaria Lopez\nSent from my phone"
    )
    assert list_source_titles(member, message) == ["Refund timing"]


@pytest.mark.parametrize(
    "message",
    [
        "My cat keeps scratching the sofa",
        "Did you watch the last episode of the season with your cousin?",
        "Est-ce que nous allons voir le match avec votre frère ?",
        "Is it for you?",
        "🙂",
    ],
)
def test_an_unrelated_message_has_no_source(member, message):
    assert list_source_titles(member, message) == []


def test_query_syntax_in_a_message_is_text(member):
    assert list_source_titles(member, "!refund:* & ('card\\' <-> |") == ["Refund timing"]


def test_at_most_three_templates_are_used(member, manager):
    for number in range(5):
        manager.create_template(scope="company", title=f"Gift voucher {number}", body="Enjoy.")
    assert len(list_source_titles(member, "gift voucher")) == 3


def test_a_personal_template_is_never_used(member):
    member.create_template(title="Gift voucher", body="Your gift voucher is attached.")
    assert list_source_titles(member, "gift voucher") == []


def test_a_template_of_another_company_is_never_used(other_company_manager):
    assert list_source_titles(other_company_manager, REFUND_QUESTION) == []


def test_a_template_of_another_company_with_the_same_id_is_never_used(
    member, other_company_manager, templates
):
    template_id = templates["Refund timing"]["id"]
    other_company_manager.create_template(id=template_id, scope="company", title="Refund card")
    assert list_source_titles(member, REFUND_QUESTION) == ["Refund timing"]


def test_a_category_of_another_company_with_the_same_id_never_matches(
    member, manager, other_company_manager
):
    category, *_ = create_categories(manager, "Other", "Billing", "Shipping", "Accounts")
    create_in_category(manager, category, "Standard answer")
    other_company_manager.create_category(id=category["id"], scope="company", name="Loyalty points")
    assert list_source_titles(member, "loyalty points") == []


def test_a_matching_category_in_an_empty_library_gives_no_source(other_company_manager):
    create_categories(other_company_manager, "Refunds", "Billing")
    assert list_source_titles(other_company_manager, REFUND_QUESTION) == []


def test_a_deleted_template_is_not_used(member, manager, templates):
    manager.push_changes(build_change("template.delete", templates["Refund timing"]))
    assert list_source_titles(member, REFUND_QUESTION) == []


def test_an_edited_template_matches_by_its_new_text(member, manager, templates):
    manager.push_changes(build_template_upsert(templates["Warranty"], body="Repairs are free."))
    assert list_source_titles(member, "Is a repair free?") == ["Warranty"]


def test_a_template_matches_by_its_renamed_top_level_category(member, manager):
    top, *_ = create_categories(manager, "Other", "Billing", "Shipping", "Accounts")
    middle = manager.create_category(scope="company", name="Europe", parentId=top["id"])
    leaf = manager.create_category(scope="company", name="Retail", parentId=middle["id"])
    create_in_category(manager, leaf, "Standard answer")
    assert list_source_titles(member, "loyalty points") == []

    manager.push_changes(build_category_upsert(top, name="Loyalty points"))

    assert list_source_titles(member, "loyalty points") == ["Standard answer"]


def test_a_second_category_precedes_an_equal_repeat_of_the_first(member, manager):
    online, store = create_categories(manager, "Online", "Store")
    for number in range(3):
        create_in_category(manager, online, f"Gift voucher {number}")
    create_in_category(manager, store, "Gift voucher at the till")
    assert list_source_titles(member, "gift voucher")[1] == "Gift voucher at the till"


@pytest.mark.parametrize("path", ["/ai/template", "/ai/improve", "/ai/translate"])
def test_only_a_reply_sends_templates(member, ai_provider, path):
    member.client.post(path, json=build_payload(text=REFUND_QUESTION))
    assert ai_provider.requests[0].references == ()
