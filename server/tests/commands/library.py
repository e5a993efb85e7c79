def list_library(actor):
    """Return `(title, body, category path, shortcut)` of each template that `actor` pulls."""
    categories = {category["id"]: category for category in actor.pull_page()["categories"]}

    def get_path(category_id):
        category = categories.get(category_id)
        return (*get_path(category["parentId"]), category["name"]) if category else ()

    return [
        (t["title"], t["body"], get_path(t["categoryId"]), t["shortcut"])
        for t in actor.list_templates()
    ]


def list_bodies(actor):
    return [template["body"] for template in actor.list_templates()]
